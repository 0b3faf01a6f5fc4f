const hide = ({ target }) => (target.hidden = true);

/** An SVG is parsed on the thread that draws the page, so a list's icons wait until its rows are on show. */
export const CoinIcon = ({ uri, size }) => (
  <img key={uri} src={uri} alt="" width={size} height={size} loading="lazy" draggable={false} onError={hide} />
);
