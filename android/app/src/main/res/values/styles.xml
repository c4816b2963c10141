<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <!-- Colours the text cursor and selection handles. -->
    <item name="colorAccent">@color/accent</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <!-- Forced dark mode would invert the QR code. -->
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>

    <!-- Visible until React Native draws its first frame. -->
    <item name="android:statusBarColor">@color/header</item>
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_logo</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/header</item>
  </style>
</resources>
