const LINE_EVERY_MS = 2000;

/** Reports on standard error: in place on a terminal, and a line now and then in a log. */
export function startProgress() {
  let lastLineAt = 0;
  let lastStep = '';
  const clear = () => void (process.stderr.isTTY && process.stderr.write('\r\x1b[K'));

  function show(step: string, detail = '') {
    const text = `${step} ${detail}`.trim();
    if (process.stderr.isTTY) {
      clear();
      process.stderr.write(text);
    } else if (step !== lastStep || Date.now() - lastLineAt > LINE_EVERY_MS) {
      process.stderr.write(`${text}\n`);
      lastLineAt = Date.now();
      lastStep = step;
    }
  }
  return { show, clear };
}
