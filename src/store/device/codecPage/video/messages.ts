// To the page                 From the page
//   start JSON                  ready
//   shot BASE64                 unsupported
//   wrote    (one piece)        took      (one shot, given to the encoder)
//                               damaged INDEX
//                               piece POSITION BASE64
//                               failed CAUSE
//                               done      (after the last `wrote`)

/** A message's first word, and the rest of it. */
export function firstWord(message: string): [string, string] {
  const gap = message.indexOf(' ');
  return gap < 0 ? [message, ''] : [message.slice(0, gap), message.slice(gap + 1)];
}
