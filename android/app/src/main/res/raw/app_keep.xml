<?xml version="1.0" encoding="utf-8"?>
<!-- Looked up by name by notifee and react-native-audio-api. Metro generates raw/keep.xml for its own assets. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification" />
