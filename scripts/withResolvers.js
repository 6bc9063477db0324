// Expo's dev server calls this, and Node 20 lacks it: without it every reload answers 500.
Promise.withResolvers ??= function withResolvers() {
  const settlers = {};
  const promise = new this((resolve, reject) => Object.assign(settlers, { resolve, reject }));
  return { promise, ...settlers };
};
