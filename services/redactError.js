/**
 * Copies an error without its message, cause or custom fields, any of which can quote what a user
 * typed. The copy has the name, the code or reason, and the stack frames.
 */

const IDENTIFIER = /^[A-Za-z][\w./-]{0,63}$/;
const STACK_FRAME = /^ {4}at .*(:\d+:\d+\)?|\(native\))$/;

export function redactError(thrownValue) {
  const error = thrownValue instanceof Error ? thrownValue : { name: 'NonError' };
  const summary = [error.name, error.code ?? error.reason].filter(isIdentifier).join(': ');
  const redactedError = new Error(summary);
  redactedError.stack = [summary, ...getStackFrames(error)].join('\n');
  return redactedError;
}

function isIdentifier(value) {
  return typeof value === 'string' && IDENTIFIER.test(value);
}

/** `stack` starts with `message`, whose lines can look like frames. */
function getStackFrames({ stack, message }) {
  const lines = String(stack).replace(message, '').split('\n');
  return lines.filter((line) => STACK_FRAME.test(line));
}
