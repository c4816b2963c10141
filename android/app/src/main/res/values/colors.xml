<?xml version="1.0" encoding="utf-8"?>
<!-- From LIGHT_COLORS in src/theme/tokens.js. -->
<resources>
  <color name="accent">#A8361E</color>
  <color name="header">#C8452A</color>
</resources>
