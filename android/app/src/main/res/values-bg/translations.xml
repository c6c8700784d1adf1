<!-- Written by `npm run generate:native`. Do not edit. -->
<resources>
    <string name="push_channel_name">Съобщения и запитвания</string>
</resources>
