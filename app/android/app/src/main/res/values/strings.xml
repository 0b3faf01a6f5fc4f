<resources>
    <string name="app_name">Brolga</string>
</resources>
