<resources>
    <string name="app_name">Pickbay</string>
</resources>
