const KEYS_BY_CODE = { Semicolon: ';', Quote: "'", Space: ' ' };

/** The `hardwareKeys` adapter over DOM key events. */
export const browserKeys = {
  subscribe(listener) {
    const abortController = new AbortController();

    function handleKey(event) {
      const key = KEYS_BY_CODE[event.code] ?? /^Key(.)$/.exec(event.code)?.[1].toLowerCase();
      if (!key || event.metaKey || event.ctrlKey) return;
      event.preventDefault();
      event.stopPropagation();
      listener({ key, isDown: event.type === 'keydown' });
    }

    for (const type of ['keydown', 'keyup']) {
      document.addEventListener(type, handleKey, { signal: abortController.signal, capture: true });
    }
    return () => abortController.abort();
  },
};
