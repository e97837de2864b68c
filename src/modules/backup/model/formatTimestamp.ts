import dayjs from "dayjs";

/** Example: "Jan 7, 2027 at 9:41 AM". */
export function formatTimestamp(timestamp: string): string {
  return dayjs(timestamp).format("MMM D, YYYY [at] h:mm A");
}
