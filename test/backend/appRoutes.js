const FOR_OTHERS = /^\/v1\/(console|shared-reports|card-callbacks|card-returns)\b/;

/** The routes in the server's OpenAPI document that an investor's app can call, and what each promises. */
export const appRoutesIn = document =>
  Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).flatMap(([method, { security, requestBody, responses }]) => {
      const isPublic = security.length === 0;
      if (isPublic ? FOR_OTHERS.test(path) : !security[0].investor) return [];
      const [type, reply] = Object.entries((responses[200] ?? responses[201])?.content ?? {})[0] ?? [];
      const isFile = reply?.schema.type === 'string';
      return {
        name: `${method.toUpperCase()} ${path.replace('/v1', '')}`,
        isPublic,
        requestSchema: requestBody?.content['application/json']?.schema,
        ...(isFile ? { fileType: type } : { schema: reply?.schema }),
      };
    }),
  );
