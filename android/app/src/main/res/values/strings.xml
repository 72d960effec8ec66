<resources>
    <string name="app_name">Dropwise</string>
</resources>
