/** Sizes in rem follow the reader's text size. Those in px belong to shapes that cannot grow. */
export const TEXT_STYLES = {
  vastScore: "font-heading text-[132px] leading-[140px]",
  giantScore: "font-heading text-[108px] leading-[116px]",
  hugeScore: "font-heading text-[84px] leading-[92px]",
  bigScore: "font-heading text-[64px] leading-[70px]",
  score: "font-heading text-[48px] leading-[52px]",
  title: "font-heading text-xl leading-[1.625rem]",
  heading: "font-heading text-base leading-[1.375rem]",
  label: "font-label text-sm leading-[1.25rem]",
  small: "font-label text-xs leading-[1rem]",
  body: "font-body text-sm leading-[1.25rem]",
  caption: "font-body text-xs leading-[1.125rem]",
  bar: "font-heading text-[20px] leading-[26px]",
  narrowBar: "font-heading text-[16px] leading-[22px]",
  bigKey: "font-heading text-[28px] leading-[34px]",
  key: "font-heading text-[14px] leading-[18px]",
  mark: "font-heading text-[12px] leading-[13px]",
};

/** How far a phone's large-text setting may enlarge text, and the styles that stop sooner. */
export const MOST_TEXT_GROWTH = 2;
export const TEXT_GROWTH = {
  vastScore: 1,
  giantScore: 1,
  hugeScore: 1,
  bigScore: 1,
  score: 1.1,
  bar: 1.1,
  narrowBar: 1,
  bigKey: 1.2,
  key: 1.1,
  mark: 1.1,
};

/** The text scale from which words no longer fit side by side on a small phone. */
export const LARGE_TEXT = 1.25;

/** Text with a long word grows less, so that the word still fits a line of a small phone. */
export const LONG_WORD = /[^\s-]{13}/;
export const LONG_WORD_GROWTH = 1.5;

/** The same limit for browsers, which ignore maxFontSizeMultiplier. */
export const LONG_WORD_SIZES = Object.fromEntries(
  Object.entries({ xs: 12, sm: 14, base: 16, xl: 20 }).map(([name, px]) => [
    `--text-${name}`,
    `min(${px / 16}rem, ${px * LONG_WORD_GROWTH}px)`,
  ])
);

export const TEXT_TONES = {
  ink: "text-ink",
  soft: "text-soft",
  primary: "text-primary",
  chase: "text-chase",
  caution: "text-caution",
  danger: "text-danger",
  faint: "text-edge",
  onPrimary: "text-on-primary",
  onWicketKey: "text-on-wicket-key",
  onFill: "text-on-fill",
  onWide: "text-on-wide",
};

/** A tint with the text tone that reads on it, for chips and notices. */
export const TINTS = {
  good: { box: "bg-tint", tone: "primary" },
  caution: { box: "bg-caution-tint", tone: "caution" },
  danger: { box: "bg-danger-tint", tone: "danger" },
  plain: { box: "bg-line", tone: "soft" },
};
