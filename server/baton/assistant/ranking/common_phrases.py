"""Wording that says little about a question's topic, in English, Spanish and Portuguese."""

import re

GREETINGS = (
    "hi+|hello+|hey+|good (?:morning|afternoon|evening)|excuse me|please"
    "|hola+|buen dia|buen[oa]s(?: dias| tardes| noches)?|disculp[ae]|por favor"
    "|oi+|ola+|bom dia|boa (?:tarde|noite)|tudo bem"
)
CLOSINGS = "please|pls|thanks|thank you|por favor|(?:muchas )?gracias|(?:muito )?obrigad[oa]"
COURTESY_PATTERN = re.compile(rf"^(?:(?:{GREETINGS}) (?:there )?)+|(?: (?:{CLOSINGS}))+$")

FUNCTION_WORDS = (
    "do you have a, can i, can you, could you, are you, is there any, is it, does the, how do i, "
    "what is the, what are your, i want to, i would like to, i need, of my, for this, in, on, "
    "with, and, "
    "tienen un, hay una, puedo, se puede, me pueden, quiero, quisiera, cual es el, que es la, "
    "como, de los, en las, para mi, por, con su, y, "
    "voces tem um, posso, pode me, eu quero uma, gostaria de, qual e o, o que, do meu, da minha, "
    "no, na, com"
)
