<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="screen_top">#151D38</color>
    <color name="screen_middle">#0F2A42</color>
    <color name="screen_bottom">#08394A</color>
    <color name="dialog_background">#1D2848</color>
    <color name="text_primary">#FFFFFF</color>
    <color name="text_secondary">#B8FFFFFF</color>
    <color name="text_on_control">#10283A</color>
    <color name="control">#FFFFFF</color>
    <color name="card">#14FFFFFF</color>
    <color name="outline">#66FFFFFF</color>
    <color name="ripple">#663FBDB4</color>
    <color name="accent">#8FE3DC</color>
    <color name="notification_accent">#3FBDB4</color>
</resources>
