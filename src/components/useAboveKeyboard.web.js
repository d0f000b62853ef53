import { useEffect } from "react";

const WHOLE_PAGE = { position: "", top: "", width: "", height: "" };

function fit({ type }) {
  const { height, offsetTop, scale } = visualViewport;
  // Someone who has zoomed in sees less of the page by choice, and must be able to move over it.
  const isCovered = scale < 1.01 && height < document.documentElement.clientHeight - 1;
  const inSight = {
    position: "fixed",
    top: `${offsetTop}px`,
    width: "100%",
    height: `${height}px`,
  };
  Object.assign(document.getElementById("root").style, isCovered ? inSight : WHOLE_PAGE);
  if (isCovered && type === "resize") document.activeElement?.scrollIntoView({ block: "nearest" });
}

/** Safari lays its keyboard over the page, footers and all. This fits the app into what is left. */
export function useAboveKeyboard() {
  useEffect(() => {
    const events = ["resize", "scroll"];
    events.forEach((event) => visualViewport.addEventListener(event, fit));
    return () => events.forEach((event) => visualViewport.removeEventListener(event, fit));
  }, []);
}
