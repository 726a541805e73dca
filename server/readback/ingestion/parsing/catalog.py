"""Readable names for what the books name only by a code or a number. Unknown books need no entry."""

import re

# Keywords in a book's title, and the EASA domain that they imply. The first match wins.
CATEGORY_KEYWORDS = {
    "Continuing Airworthiness": r"continuing airworthiness",
    "Additional Airworthiness": r"additional airworthiness",
    "Aircrew": r"aircrew|flight crew|part-(?:fcl|med|ara|ora|dto)|flight simulation",
    "Air Operations": r"air operations",
    "Rules of the Air": r"rules of the air|\bsera\b",
    "Unmanned Aircraft Systems": r"unmanned aircraft|u-space",
    "Aerodromes": r"aerodrome",
    "Air Traffic Management": r"air traffic|atm/ans",
    "Initial Airworthiness and Environmental Protection": r"airworthiness|environmental|\bcs-|amc-20",
}

# For a book that states its regulation neither in its title nor in its cover regulation.
REGULATIONS_BY_CATEGORY = {
    "Aircrew": "1178/2011",
    "Air Operations": "965/2012",
    "Continuing Airworthiness": "1321/2014",
    "Rules of the Air": "923/2012",
}

PART_TITLES = {
    "Part-ARO": "Authority requirements for air operations",
    "Part-ORO": "Organisation requirements",
    "Part-CAT": "Commercial air transport",
    "Part-SPA": "Specific approvals",
    "Part-NCC": "Non-commercial operations with complex aircraft",
    "Part-NCO": "Non-commercial operations with non-complex aircraft",
    "Part-SPO": "Specialised operations",
    "Part-IAM": "Innovative air mobility",
    "Part-FCL": "Flight crew licensing",
    "Part-MED": "Medical requirements",
    "Part-CC": "Cabin crew qualification",
    "Part-ARA": "Authority requirements for aircrew",
    "Part-ORA": "Organisation requirements for aircrew",
    "Part-DTO": "Declared training organisations",
    "Part-M": "Continuing airworthiness requirements",
    "Part-145": "Maintenance organisations",
    "Part-66": "Aircraft maintenance licences",
    "Part-147": "Maintenance training organisations",
    "Part-T": "Third-country aircraft",
    "Part-ML": "Continuing airworthiness of light aircraft",
    "Part-CAMO": "Continuing airworthiness management organisations",
    "Part-CAO": "Combined airworthiness organisations",
    "Part-21": "Certification of aircraft, design and production",
    "Part-21 Light": "Certification of sport and recreational aircraft",
    "Part-26": "Additional airworthiness specifications",
    "Part-BOP": "Balloon air operations",
    "Part-BFCL": "Balloon flight crew licensing",
    "Part-SAO": "Sailplane air operations",
    "Part-SFCL": "Sailplane flight crew licensing",
    "SERA": "Standardised European rules of the air",
    "965/2012 Cover Regulation": "Air Operations Regulation",
    "1178/2011 Cover Regulation": "Aircrew Regulation",
    "1321/2014 Cover Regulation": "Continuing Airworthiness Regulation",
    "748/2012 Cover Regulation": "Initial Airworthiness Regulation",
    "923/2012 Cover Regulation": "Rules of the Air Regulation",
    "2019/947 Cover Regulation": "Rules and procedures for drone operations",
    "2019/947 Annex": "Drone operations in the open and specific categories",
    "2019/945 Cover Regulation": "Drone products and third-country operators",
    "2019/945 Annex": "Drone class requirements",
}


def get_subject(book_title: str) -> str:
    """Return "Engines" for "Easy Access Rules for Engines (CS-E) (Amendment 5)"."""
    subject = re.sub(r"(?i)^easy access rules for (?:the )?", "", book_title)
    return re.split(r" \(| [–—-] ", subject)[0] or subject


def get_category_name(book_title: str) -> str:
    names = (
        name for name, pattern in CATEGORY_KEYWORDS.items() if re.search(pattern, book_title, re.IGNORECASE)
    )
    return next(names, get_subject(book_title))
