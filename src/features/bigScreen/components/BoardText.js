import { Label } from "../../../components/index.js";

// Of Montserrat's bold letters, on average.
const LETTER_WIDTH = 0.62;
const LEAST_SHRUNK = 0.55;

/**
 * One line of a Fitted design, which ignores the reader's text size. Other props go to Label.
 * - size: its height, from which it shrinks to fit any `room` that is given, and then takes two lines
 * - leading: its line's height, in sizes
 */
export default function BoardText({ size, room = Infinity, leading = 1.3, children, ...props }) {
  const fitting = room / (children.length * LETTER_WIDTH);
  const fontSize = Math.max(Math.min(size, fitting), size * LEAST_SHRUNK);
  // The end of a name may be all that tells Wing A from Wing B.
  const lines = fitting < size * LEAST_SHRUNK ? 2 : 1;
  return (
    <Label
      variant="heading"
      allowFontScaling={false}
      numberOfLines={lines}
      style={{ fontSize, lineHeight: (size * leading) / lines }}
      {...props}
    >
      {children}
    </Label>
  );
}
