const RTL = "\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc";
const RTL_RUN = new RegExp(`[${RTL}](?:[${RTL} \\u200c\\u200d]*[${RTL}])?`, "g");

/**
 * Fences off right-to-left words, so that an Urdu name cannot reorder the English around it. The
 * left-to-right mark is for browsers, which take a line's direction from inside the fence.
 */
export const isolateRtl = (text) => text.replace(RTL_RUN, "\u200e\u2068$&\u2069");
