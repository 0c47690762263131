/** Fails the requests whose URL matches, as a lost connection does. Returns the undo function. */
export function failRequests(urlPattern: RegExp): () => void {
  const sendRequest = globalThis.fetch;
  const spy = jest.spyOn(globalThis, 'fetch').mockImplementation((input, options) => {
    const url = input instanceof Request ? input.url : String(input);
    if (urlPattern.test(url)) return Promise.reject(new TypeError('Network request failed'));
    return sendRequest(input, options);
  });
  return () => spy.mockRestore();
}
