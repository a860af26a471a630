<resources>
    <string name="app_name">Society Gate</string>
</resources>
