export type MistakeParamList = {
  /** Without a paperId, the pages come from the scan draft. */
  QuestionCrop: { paperId?: string; pageIndex?: number };
};

export const mistakeScreens = null;
