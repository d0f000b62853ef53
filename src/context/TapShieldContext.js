import { raiseTapShield } from "../components/index.js";

const shield = {
  raise: raiseTapShield,
  once(choose) {
    raiseTapShield();
    choose();
  },
};

export const useTapShield = () => shield;
