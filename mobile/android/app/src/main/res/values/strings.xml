<!-- Written by `npm run native:sync`. -->
<resources>
    <string name="app_name">"Halto"</string>
</resources>
