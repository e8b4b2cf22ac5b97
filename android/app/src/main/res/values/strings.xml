<resources>
    <string name="app_name">WhiteNoiseFocus</string>
</resources>
