<?xml version="1.0" encoding="utf-8"?>
<!-- Direct device-to-device transfer stays enabled: the owner starts it and it makes no cloud copy. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
</data-extraction-rules>
