/* Puts the score where Live View will. The app's own fonts would hide it while they load. */
#served-score {
  /* Nothing, or from a text size of 1.25× more than any length here. */
  --if-large: max(0px, (1rem - 19.9px) * 10000);
  position: fixed;
  inset: 0;
  z-index: 1;
  background: var(--color-page);
  color: var(--color-ink);
  font: 700 1rem/1.375rem sans-serif;
  overflow-y: auto;
}
#served-score * {
  box-sizing: border-box;
  margin: 0;
  /* About as wide as Montserrat, so that lines wrap alike. */
  letter-spacing: 0.04em;
}
#served-score main {
  max-width: 1100px;
  margin: auto;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) 0 env(safe-area-inset-left);
}
#served-score header {
  display: flex;
  flex-direction: column;
  justify-content: center;
  min-height: 52px;
  padding: calc(4px + min(9px, var(--if-large))) 52px;
}
#served-score section {
  display: flex;
  flex-direction: column;
  padding: 0 16px;
}
#served-score a {
  display: grid;
  place-items: center;
  min-height: 48px;
  margin-top: 8px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--color-primary);
  color: var(--color-on-primary);
  text-decoration: none;
}
#served-score .status {
  width: fit-content;
  margin-block: min(1rem - 4px, var(--if-large));
  padding: 4px 8px;
  border-radius: 8px;
  background: var(--color-line);
  color: var(--color-soft);
  font-size: 0.75rem;
  line-height: 1rem;
}
#served-score .panel {
  margin-top: 12px;
  padding: 8px 12px;
  border: 1px solid var(--color-line);
  border-radius: 16px;
  background: var(--color-card);
}
#served-score .pair {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 12px;
}
#served-score .caption {
  color: var(--color-soft);
  font: 0.75rem/1.125rem sans-serif;
}
#served-score .side {
  flex: 1 1 6rem;
  letter-spacing: 0.025em;
  font-size: 0.875rem;
  line-height: 1.25rem;
}
#served-score .title {
  font: 700 1.25rem/1.625rem sans-serif;
}
#served-score h1 {
  font: 700 20px/26px sans-serif;
}
#served-score .total {
  min-width: 7.5rem;
  margin-left: auto;
  text-align: right;
}
#served-score .score {
  align-self: start;
  font-size: 48px;
  line-height: 52px;
}
#served-score .overs {
  color: var(--color-soft);
}
#served-score .chase {
  color: var(--color-chase);
}
#served-score .result {
  display: grid;
  align-items: center;
  min-height: 3.25rem;
  color: var(--color-primary);
  font-size: max(1rem, 1.25rem - var(--if-large));
  line-height: max(1.375rem, 1.625rem - var(--if-large));
  overflow-wrap: anywhere;
}
#served-score .result ~ .pair {
  min-height: 2.5rem;
  margin-top: 4px;
}
#served-score .result ~ .caption {
  margin-top: 4px;
}
/* In a browser too old for the app, this is all there is. See public/index.html. */
.too-old #served-score {
  position: static;
}
.too-old #served-score .status,
#served-score .renew {
  display: none;
}
.too-old #served-score header {
  padding: 16px 16px 0;
}
.too-old #served-score .panel,
.too-old #served-score a {
  border: 1px solid;
}
.too-old #served-score .renew {
  display: grid;
}
#served-score.series main {
  max-width: 720px;
}
#served-score.series .pair {
  min-height: 2rem;
}
@media (min-width: 35em) {
  #served-score:not(.series) section {
    width: 47%;
    max-width: 440px;
    padding-right: 0;
  }
}
