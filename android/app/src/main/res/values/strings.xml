<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">White Noise Focus</string>
    <string name="widget_name">Next alarm</string>
    <string name="widget_description">See when your next alarm rings.</string>
    <string name="widget_empty">No alarm set</string>
</resources>
