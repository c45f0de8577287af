<?xml version="1.0" encoding="utf-8"?>
<!-- Records (database) and photos (file) are always copied together or not at all. -->
<data-extraction-rules>
  <!-- The 25 MB quota cannot hold the photos. -->
  <cloud-backup>
    <exclude domain="database" path="." />
    <exclude domain="file" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
