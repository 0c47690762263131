export type WordParamList = {
  WordEditor: { paperId: string };
};

export const wordScreens = null;
