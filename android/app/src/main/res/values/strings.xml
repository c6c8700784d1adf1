<resources>
    <string name="app_name" translatable="false">Glanzzeit</string>
    <string name="push_channel_id" translatable="false">messages</string>
</resources>
