/** The `secureStore` adapter over localStorage, which is not secure: for the preview only. */
export const browserSecureStore = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
};
