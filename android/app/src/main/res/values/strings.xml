<resources>
    <string name="app_name">VanNondh</string>
</resources>
