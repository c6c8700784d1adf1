<resources>
    <string name="app_name">Glanzzeit</string>
</resources>
