import { createStore, useStore } from "zustand";

const DEFAULT_REM = 16;

// No event tells of a new text size, but a box one rem wide changes with it.
const ruler = document.createElement("div");
ruler.style.cssText = "position:absolute;top:0;width:1rem;visibility:hidden";
document.body.append(ruler);

const measure = () => ruler.offsetWidth / DEFAULT_REM;
const scale = createStore(measure);
new ResizeObserver(() => scale.setState(measure())).observe(ruler);

export const useTextScale = () => useStore(scale);
