<resources>
  <color name="background">#FAF6EC</color>
  <color name="primary">#2B7330</color>
</resources>
