import 'styled-components/native';

import type { AppTheme } from './themes';

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  export interface DefaultTheme extends AppTheme {}
}
