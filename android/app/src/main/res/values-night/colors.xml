<?xml version="1.0" encoding="utf-8"?>
<!-- From DARK_COLORS in src/theme/tokens.js. -->
<resources>
  <color name="accent">#FF9478</color>
  <color name="header">#5A2416</color>
</resources>
