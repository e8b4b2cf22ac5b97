<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="24dp" />
    <gradient
        android:angle="315"
        android:endColor="@color/screen_bottom"
        android:startColor="@color/screen_top" />
</shape>
