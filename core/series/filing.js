// Where a match is filed. Filing is no change to what was scored.
import { z } from "zod";

export const filingFields = { series: z.string().nullable(), knockout: z.string().nullable() };

export const filingOf = ({ series, knockout }) => ({ series, knockout });

export const isFiled = ({ series }) => series !== null;

/** From the fields of a match that release 2.0.0 stored. */
export const filingFromFormat2 = ({ series, knockout }) => ({ series, knockout });
