import fontGlyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { ICON_GLYPHS } from './iconGlyphs';

it("gives each icon the font's code point", () => {
  expect(fontGlyphs).toMatchObject(ICON_GLYPHS);
});
