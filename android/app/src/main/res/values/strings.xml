<resources>
    <string name="app_name">Packrun</string>
</resources>
