<!-- Written by `npm run generate:native`. Do not edit. -->
<resources>
    <string name="push_channel_name">Mensagens e pedidos</string>
</resources>
