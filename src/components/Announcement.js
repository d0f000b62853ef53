import { useAnnouncement } from "./useAnnouncement.js";

/**
 * Words for screen readers alone.
 * - text: read out whenever it changes
 */
export default function Announcement({ text }) {
  useAnnouncement(text);
  return null;
}
