const EMAIL = /[^\s"'<>@]+@[^\s"'<>]+/g;
const FIGURES = /\d[\d\s,./-]{4,}\d/g;

const scrub = text => text?.replace(EMAIL, '[e-mail]').replace(FIGURES, '[number]');

/** Keeps what locates a crash, and nothing that could name a person: no address, request, trail or typed figure. */
export function anonymise(event) {
  const { app, os, browser, device } = event.contexts ?? {};
  return {
    ...event,
    user: undefined,
    request: undefined,
    breadcrumbs: undefined,
    extra: undefined,
    message: scrub(event.message),
    contexts: { app, os, browser, device: device && { model: device.model } },
    exception: event.exception && {
      values: event.exception.values.map(thrown => ({ ...thrown, value: scrub(thrown.value) })),
    },
  };
}
