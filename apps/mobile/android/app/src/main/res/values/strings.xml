<resources>
    <string name="app_name">Baton</string>
</resources>
