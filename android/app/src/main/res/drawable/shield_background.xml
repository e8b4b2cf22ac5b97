<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:centerColor="@color/screen_middle"
        android:centerY="0.55"
        android:endColor="@color/screen_bottom"
        android:startColor="@color/screen_top" />
</shape>
