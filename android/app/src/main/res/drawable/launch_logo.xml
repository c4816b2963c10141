<?xml version="1.0" encoding="utf-8"?>
<!-- The mark at 120 dp, as LaunchGate draws it, on the system splash screen's 288 dp canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="115.2"
  android:viewportHeight="115.2">
  <group android:translateX="33.6" android:translateY="33.6">
    <path
      android:pathData="M6,21 L24,7 L42,21 M17,29.5 Q24,35.5 31,29.5 M11.5,35.5 Q24,46 36.5,35.5"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="4" />
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M20.5,21.5 a3.5,3.5 0 1,0 7,0 a3.5,3.5 0 1,0 -7,0 Z" />
  </group>
</vector>
