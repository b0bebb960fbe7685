<resources>
    <string name="app_name">Dayround</string>
</resources>
