<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorPrimary">@color/screen_top</item>
        <item name="colorAccent">@color/accent</item>
        <item name="colorBackgroundFloating">@color/dialog_background</item>
        <item name="android:colorBackgroundFloating">@color/dialog_background</item>
        <item name="android:windowBackground">@color/screen_top</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:navigationBarColor">@android:color/transparent</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
        <!-- AppCompat's underline drawable can crash a TextInput, and the app draws its own fields. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <!-- Android 12 and newer draw the splash screen attributes instead of the window background. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_background</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/screen_top</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_mark</item>
    </style>

    <style name="ShieldText" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:gravity">center</item>
        <item name="android:textColor">@color/text_secondary</item>
        <item name="android:textSize">16sp</item>
    </style>

    <style name="ShieldButton" parent="ShieldText">
        <item name="android:minHeight">56dp</item>
        <item name="android:paddingHorizontal">24dp</item>
        <item name="android:paddingVertical">12dp</item>
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:stateListAnimator">@null</item>
        <item name="android:textAllCaps">false</item>
    </style>

</resources>
