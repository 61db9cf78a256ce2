<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/background</item>
        <!-- Text fields draw their own border, so the system's underline is removed. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <!-- The colour of the cursor and the selection handles. -->
        <item name="colorAccent">@color/primary</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/brand</item>
        <item name="bootSplashLogo">@drawable/logo</item>
        <item name="darkContentBarsStyle">false</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
