export type AccountParamList = {
  Welcome: undefined;
  SignIn: undefined;
};

export const accountScreens = null;
