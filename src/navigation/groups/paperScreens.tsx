export type PaperParamList = {
  PaperDetail: { paperId: string };
};

export const paperScreens = null;
