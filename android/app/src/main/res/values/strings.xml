<resources>
  <string name="app_name">Bleacherbook</string>
</resources>
