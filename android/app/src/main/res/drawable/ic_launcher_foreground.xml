<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of src/components/Logo.js, inside an adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="96"
  android:viewportHeight="96">
  <group android:translateX="24" android:translateY="24">
    <path
      android:pathData="M6,21 L24,7 L42,21 M17,29.5 Q24,35.5 31,29.5 M11.5,35.5 Q24,46 36.5,35.5"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="4" />
    <path
      android:fillColor="#FFD9A0"
      android:pathData="M20.5,21.5 a3.5,3.5 0 1,0 7,0 a3.5,3.5 0 1,0 -7,0 Z" />
  </group>
</vector>
