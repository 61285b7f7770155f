<?xml version="1.0" encoding="utf-8"?>
<!-- Macros call LAN devices over plain HTTP, and a domain rule cannot name an address range. -->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
        </trust-anchors>
    </base-config>
</network-security-config>
