<resources>
    <string name="app_name">Halto</string>
</resources>
